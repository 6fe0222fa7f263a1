import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { BrowserApp } from './preview/BrowserApp';
import { PhoneFrame } from './preview/PhoneFrame';

const MAX_PHONE_WIDTH = 500;

// The app handles Android's back button, which react-native-web reports as an error.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

const needsPhoneFrame = window.top === window && window.innerWidth > MAX_PHONE_WIDTH;
registerRootComponent(needsPhoneFrame ? PhoneFrame : BrowserApp);
