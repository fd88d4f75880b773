import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { nativePlatform } from './src/native';

registerRootComponent(() => <App platform={nativePlatform} />);
