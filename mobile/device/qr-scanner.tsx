import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { QrScanner } from '../src/ports';

export const qrScanner: QrScanner = {
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: ({ onScan }) => (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  ),
};
