export * from './ScanDialog';
export * from './Viewfinder';
