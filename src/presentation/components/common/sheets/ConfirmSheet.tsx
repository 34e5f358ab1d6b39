import { strings } from '@/core/strings';

import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({ title, message, confirmLabel, destructive, busy, ...on }: Props) {
  return (
    <Sheet title={title} onClose={on.onClose}>
      <AppText tone="secondary" className="px-1">
        {message}
      </AppText>
      <Button
        testID="confirm"
        look={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={on.onConfirm}
      />
      <Button look="plain" label={strings.cancel} onPress={on.onClose} />
    </Sheet>
  );
}
