export { buildLists as setup } from '../../../../scripts/lib/builds';
