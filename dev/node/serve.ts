import { serveWebBuild, TEST_PORT } from './webBuild';

void serveWebBuild(TEST_PORT).then(({ address }) => console.log(address));
