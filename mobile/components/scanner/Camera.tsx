import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, StyleSheet } from 'react-native';

export type CameraStatus = 'starting' | 'ready' | 'readyWithTorch' | 'denied' | 'missing';

export interface CameraProps {
  torch: boolean;
  /** Called for every frame in which a code is read. */
  onRead: (code: string) => void;
  onStatus: (status: CameraStatus) => void;
}

const settings: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
};

export function Camera({ torch, onRead, onStatus }: CameraProps) {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const granted = permission?.granted;

  useEffect(() => onStatus(granted === false ? 'denied' : 'starting'), [granted, onStatus]);
  useEffect(() => {
    // The permission may have been given in the phone's settings meanwhile.
    const waking = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => waking.remove();
  }, [readPermission]);

  if (!granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={settings}
      onBarcodeScanned={({ data }) => onRead(data)}
      onCameraReady={() => onStatus('readyWithTorch')}
      onMountError={() => onStatus('missing')}
    />
  );
}
