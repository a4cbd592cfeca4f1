// Loaded together. What two lazy imports share would go into the first script.
export { unzipSync, zipSync } from 'fflate';
export { default as readWorkbook } from 'read-excel-file/universal';
