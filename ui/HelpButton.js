import { useNavigation } from '@react-navigation/native';

import IconButton from './IconButton.js';

/** Opens the Help modal at `page`. */
export default function HelpButton({ page, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="help-circle-outline"
      label="Help"
      onPress={() => navigation.navigate('Help', { page })}
      {...buttonProps}
    />
  );
}
