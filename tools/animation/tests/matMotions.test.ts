import { testMotionsOf } from './library';

testMotionsOf('mat');
