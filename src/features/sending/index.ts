export { DeliveryNotice } from './DeliveryNotice';
export { describeTextProblem } from './describeTextProblem';
export { PersonChips } from './PersonChips';
export { PrivacyNote } from './PrivacyNote';
export { SendSky, type SendSkyProps } from './SendSky';
export { SentSkies } from './SentSkies';
export { useDeliveryActions } from './useDeliveryActions';
export { useUploadQueue } from './useUploadQueue';
