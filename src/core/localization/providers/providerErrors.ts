import { LocalizationError } from '../LocalizationService';

export function createUnknownMapError(): LocalizationError {
  return new LocalizationError('unknown_map', 'The service has no such map. Check the map ID.');
}

export function createImageRejectedError(): LocalizationError {
  return new LocalizationError('image_rejected', 'The service could not read the camera image.');
}

export function createInvalidResponseError(fieldName: string): LocalizationError {
  return new LocalizationError(
    'invalid_response',
    `The service’s answer has no valid “${fieldName}”. Check the provider and the endpoint.`,
  );
}
