import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

// React Navigation requires a type alias here: an interface has no implicit index signature.
export type RootStackParamList = {
  Welcome: undefined;
  Age: undefined;
  SignUp: { birthYear: number };
  SignIn: undefined;
  ForgotPassword: { email: string };
  Help: undefined;
  Home: undefined;
  LinkPartner: { code: string } | undefined;
  InviteImage: undefined;
  FileComplaint: undefined;
  Respond: { caseId: string };
  OnePhoneTrial: undefined;
  Case: { caseId: string };
  ShareVerdict: { caseId: string };
  Energy: undefined;
  RecordBoard: undefined;
  Settings: undefined;
  EditName: undefined;
  ChangePassword: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export const RootStack = createNativeStackNavigator<RootStackParamList>();

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation through declaration merging
  interface RootNavigator extends RootStackType {}
}
