import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { BrowserApp } from './preview/BrowserApp';
import { PhoneFrame } from './preview/PhoneFrame';

const MAX_PHONE_WIDTH = 500;

const needsPhoneFrame = window.top === window && window.innerWidth > MAX_PHONE_WIDTH;
registerRootComponent(needsPhoneFrame ? PhoneFrame : BrowserApp);
