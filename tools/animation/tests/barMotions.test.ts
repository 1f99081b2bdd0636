import { testMotionsOf } from './library';

testMotionsOf('bar');
