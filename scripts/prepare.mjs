// npm runs this after an install, before a pack, and when the project is installed from a git URL.
import { ready } from './ready.mjs';
import { main } from './shell.mjs';

// A script that installs for itself builds only what it needs, afterwards.
if (!process.env.SMART_HOME_INSTALLING) await main(ready);
