import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmationDialog } from './ConfirmationDialog';

interface LeaveConfirmationProps {
  hasUnsavedInput: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks before any navigation removes a screen that has unsaved input. */
export function LeaveConfirmation(props: LeaveConfirmationProps): ReactNode {
  const { hasUnsavedInput, ...dialogProps } = props;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function dispatchBlockedAction(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationDialog
      {...dialogProps}
      isOpen={blockedAction !== undefined}
      onConfirm={dispatchBlockedAction}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
