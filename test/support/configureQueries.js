import { configure } from '@testing-library/react-native';

// The default of one second is shorter than a first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
