import { runExpo } from './expo';

runExpo(['start', '--web', ...process.argv.slice(2)]);
