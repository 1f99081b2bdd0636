import { testMotionsOf } from './library';

testMotionsOf('vault');
