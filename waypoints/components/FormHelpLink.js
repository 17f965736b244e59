import { useNavigation } from '@react-navigation/native';

import Button from '../../ui/Button.js';

/** Ends a form, whose header has no room for a help button beside Save. */
export default function FormHelpLink({ page }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      isCompact
      icon="help-circle-outline"
      label="Help"
      onPress={() => navigation.navigate('Help', { page })}
    />
  );
}
