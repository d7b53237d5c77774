import { registerRootComponent } from 'expo';
import { Text } from 'react-native';

// The benchmark's baseline: the least that an Expo screen can be, built like the app.
registerRootComponent(() => <Text>Empty screen</Text>);
