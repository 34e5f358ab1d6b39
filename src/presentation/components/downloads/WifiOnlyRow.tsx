import { strings } from '@/core/strings';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { SwitchRow } from '../common/controls/SwitchRow';

/** Nothing where the device cannot tell Wi-Fi from cellular. */
export function WifiOnlyRow() {
  const { records, tellsNetworkKind } = useServices();
  const wifiOnly = useAppSelector((state) => state.settings.wifiOnly);
  const network = useAppSelector((state) => state.connection.network);
  if (!tellsNetworkKind || network === 'unknown') return null;
  return (
    <SwitchRow
      testID="wifi-only"
      icon="wifi"
      title={strings.downloads.wifiOnly}
      caption={strings.downloads.wifiOnlyHint}
      value={wifiOnly}
      onChange={(value) => void records.settings.patch({ wifiOnly: value })}
    />
  );
}
