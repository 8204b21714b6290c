export { getFullRegionName, getShortRegionName } from './regionNames';
export { useRegionNames, useRegions } from './useRegions';
