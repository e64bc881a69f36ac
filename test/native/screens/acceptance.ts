import { CHECKS } from '../../acceptance/checks';
import { app } from '../app';

for (const [name, check] of Object.entries(CHECKS)) test(name, () => check(app));
