export { ObjectPhoto } from './ObjectPhoto';
export { ObjectPicture } from './ObjectPicture';
export { Glow } from './drawings/Drawing';
export { SkyChart } from './SkyChart';
export { SkyPicture } from './SkyPicture';
export { deleteCharts, loadChartPicture } from './usePicture';
export { createConstellationPath, listBrightObjects } from './chart/chartGeometry';
export { createDotsPath } from './drawings/svgPaths';
