import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import DialogHost from './DialogHost.js';
import { useDialogStore } from './dialogStore.js';

/** Each screen hosts dialogs itself, because iOS draws a root-level view behind a native modal. */
export default function ScreenDialogHost({ children }) {
  const { registerScreenHost } = useDialogStore();
  const isFocused = useIsFocused();
  useEffect(() => registerScreenHost(), [registerScreenHost]);
  return <DialogHost isActive={isFocused}>{children}</DialogHost>;
}
