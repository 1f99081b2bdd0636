import { type ReactNode, useState } from 'react';

import type { ApiClient } from '../../api/sendRequest';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';

import { useManageMutation } from './queries';

export type RenderTrigger = (openDialog: () => void) => ReactNode;

interface ConfirmedRequestProps<Result> {
  title: string;
  message: string;
  confirmLabel: string;
  sendRequest: (api: ApiClient) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  children: RenderTrigger;
}

/** A control whose request is sent after a confirmation. The dialog shows progress and failure. */
export function ConfirmedRequest<Result>(props: ConfirmedRequestProps<Result>): ReactNode {
  const { sendRequest, onSuccess, children, ...dialogProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  const request = useManageMutation<Result>(sendRequest, (result) => {
    setIsOpen(false);
    onSuccess?.(result);
  });

  function openDialog(): void {
    if (request.isError) request.reset();
    setIsOpen(true);
  }

  return (
    <>
      {children(openDialog)}
      {isOpen && (
        <ConfirmationDialog
          {...dialogProps}
          isOpen
          isLoading={request.isPending}
          error={request.error}
          onConfirm={request.mutate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
