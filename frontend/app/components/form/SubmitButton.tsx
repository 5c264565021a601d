import { useIsOffline } from '../../hooks/useStore';
import { common } from '../../i18n/common';
import { Button } from '../Button';
import { Column } from '../Stack';
import { Text } from '../Text';

export interface SubmitProps {
  label: string;
  onPress(): unknown;
  /** Why the last try failed. */
  problem?: string;
  /** Why it cannot be sent as it is. */
  blockedBy?: string;
  destructive?: boolean;
}

/** A form's button, under the reason why it is disabled or did not work. Offline, it is disabled. */
export function SubmitButton({ label, onPress, problem, blockedBy, destructive }: SubmitProps) {
  const obstacle = useIsOffline() ? common('offlineSubmit') : blockedBy;
  const message = obstacle ?? problem;
  return (
    <Column>
      {message ? (
        <Text variant="small" colour="error" centred role="alert">
          {message}
        </Text>
      ) : null}
      <Button
        label={label}
        onPress={onPress}
        disabled={obstacle !== undefined}
        look={destructive ? 'danger' : 'filled'}
      />
    </Column>
  );
}
