import frauncesSemiBold from '../../assets/fonts/Fraunces-SemiBold.ttf';
import nunitoBold from '../../assets/fonts/Nunito-Bold.ttf';
import nunitoMedium from '../../assets/fonts/Nunito-Medium.ttf';

export const fontAssets = {
  'Fraunces-SemiBold': frauncesSemiBold,
  'Nunito-Medium': nunitoMedium,
  'Nunito-Bold': nunitoBold,
};
