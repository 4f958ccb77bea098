import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import { loadFieldArModule, loadPreviewView, type FieldArModule } from '../../modules/field-ar';
import type { ArDevice } from '../core/tracking/ArDevice';

/** ARKit or ARCore, or null if the build does not contain the native module. */
export function loadNativeAr(): { arDevice: ArDevice; ArPreview: ComponentType<ViewProps> } | null {
  const fieldAr = loadFieldArModule();
  return fieldAr && { arDevice: createArDevice(fieldAr), ArPreview: loadPreviewView() };
}

function createArDevice(fieldAr: FieldArModule): ArDevice {
  return {
    checkAvailability: () => fieldAr.checkAvailability(),
    requestInstall: () => fieldAr.requestInstall(),
    getCameraPermission: () => fieldAr.getCameraPermission(),
    requestCameraPermission: () => fieldAr.requestCameraPermission(),
    listCameraFormats: () => fieldAr.listCameraFormats(),
    getThermalState: () => fieldAr.getThermalState(),
    startSession: ({ formatIndex, frameStride }) => fieldAr.startSession(formatIndex, frameStride),
    stopSession: () => fieldAr.stopSession(),
    captureImage: (jpegQuality) => fieldAr.captureImage(jpegQuality),
    setMesh: (meshId, { positions, color }) => fieldAr.setMesh(meshId, positions, color),
    removeMesh: (meshId) => fieldAr.removeMesh(meshId),
    addListener(eventName, listener) {
      const subscription = fieldAr.addListener(eventName, listener);
      return () => subscription.remove();
    },
  };
}
