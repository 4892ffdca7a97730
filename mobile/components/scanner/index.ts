export * from './KeyboardScanner';
export * from './ScanDialog';
export * from './Viewfinder';
