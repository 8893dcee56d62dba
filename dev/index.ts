import '../global.css';

import { registerRootComponent } from 'expo';

import { DevelopmentApp } from './app/DevelopmentApp';

registerRootComponent(DevelopmentApp);
