export { buildCityList as setup } from '../../../../scripts/lib/builds';
