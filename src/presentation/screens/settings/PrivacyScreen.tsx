import { View } from 'react-native';

import { strings } from '@/core/strings';

import { AppText } from '../../components/common/display/AppText';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader back title={strings.settings.privacy} />
      {/* It holds no control, so the keyboard must be able to stop on it to scroll. */}
      <ScreenScroll tabIndex={0} testID="privacy-page">
        {strings.settings.privacyPage.map(({ title, text }) => (
          <View key={title}>
            <SectionTitle title={title} />
            <AppText tone="secondary">{text}</AppText>
          </View>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
