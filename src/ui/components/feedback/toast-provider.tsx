import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useAnnouncement } from './use-announcement';

export interface Toast {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
}

interface ToastActions {
  /** Shows `toast` in place of the current one. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

const ToastActionsContext = createContext<ToastActions | null>(null);

export const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({ showToast: setToast, hideToast: () => setToast(null) }),
    [],
  );

  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      actions.hideToast,
      toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [actions, toast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastActionsContext);
  if (!actions) throw new Error('useToast requires a ToastProvider ancestor.');
  return actions;
}
