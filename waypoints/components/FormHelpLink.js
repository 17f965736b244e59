import { useNavigation } from '@react-navigation/native';

import Button from '../../ui/Button.js';

/** The last row of a form, whose header is too narrow for both Save and a help button. */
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
