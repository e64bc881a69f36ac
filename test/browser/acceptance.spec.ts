import { CHECKS } from '../acceptance/checks';
import { test } from './app';

for (const [name, check] of Object.entries(CHECKS)) test(name, ({ app }) => check(app));
