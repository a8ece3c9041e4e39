import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '@/hooks/useIsForeground';
import { AgeScreen } from '@/screens/AgeScreen/AgeScreen';
import { CaseScreen } from '@/screens/CaseScreen/CaseScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen/ChangePasswordScreen';
import { EditNameScreen } from '@/screens/EditNameScreen/EditNameScreen';
import { EnergyScreen } from '@/screens/EnergyScreen/EnergyScreen';
import { FileComplaintScreen } from '@/screens/FileComplaintScreen/FileComplaintScreen';
import { ForgotPasswordScreen } from '@/screens/ForgotPasswordScreen/ForgotPasswordScreen';
import { HelpScreen } from '@/screens/HelpScreen/HelpScreen';
import { HomeScreen } from '@/screens/HomeScreen/HomeScreen';
import { InviteImageScreen } from '@/screens/InviteImageScreen/InviteImageScreen';
import { LinkPartnerScreen } from '@/screens/LinkPartnerScreen/LinkPartnerScreen';
import { OnePhoneTrialScreen } from '@/screens/OnePhoneTrialScreen/OnePhoneTrialScreen';
import { RecordBoardScreen } from '@/screens/RecordBoardScreen/RecordBoardScreen';
import { RespondScreen } from '@/screens/RespondScreen/RespondScreen';
import { SettingsScreen } from '@/screens/SettingsScreen/SettingsScreen';
import { ShareVerdictScreen } from '@/screens/ShareVerdictScreen/ShareVerdictScreen';
import { SignInScreen } from '@/screens/SignInScreen/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen/SignUpScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen/WelcomeScreen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { linkHandled } from '@/store/sessionSlice';
import { useTheme } from '@/theme';

import { RootStack, type RootStackParamList } from './RootStack';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

export function AppNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isForeground = useIsForeground();
  const dispatch = useAppDispatch();
  const pendingLink = useAppSelector((state) => state.session.pendingLink);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !isSignedIn || !isForeground || !pendingLink) return;
    const route =
      pendingLink.type === 'invite'
        ? { name: 'LinkPartner', params: { code: pendingLink.code } }
        : { name: 'Case', params: { caseId: pendingLink.caseId } };
    // Resetting puts Home beneath the link, and prevents two open forms for one draft.
    navigationRef.reset({ index: 1, routes: [{ name: 'Home' }, route] });
    dispatch(linkHandled());
  }, [isReady, isSignedIn, isForeground, pendingLink, navigationRef, dispatch]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false, title: t('appName') }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {isSignedIn ? (
          <>
            <RootStack.Screen name="Home" component={HomeScreen} />
            <RootStack.Screen name="LinkPartner" component={LinkPartnerScreen} />
            <RootStack.Screen name="InviteImage" component={InviteImageScreen} />
            <RootStack.Screen name="FileComplaint" component={FileComplaintScreen} />
            <RootStack.Screen name="Respond" component={RespondScreen} />
            <RootStack.Screen name="OnePhoneTrial" component={OnePhoneTrialScreen} />
            <RootStack.Screen name="Case" component={CaseScreen} />
            <RootStack.Screen name="ShareVerdict" component={ShareVerdictScreen} />
            <RootStack.Screen name="Energy" component={EnergyScreen} />
            <RootStack.Screen name="RecordBoard" component={RecordBoardScreen} />
            <RootStack.Screen name="Settings" component={SettingsScreen} />
            <RootStack.Screen name="EditName" component={EditNameScreen} />
            <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          </>
        ) : (
          <>
            <RootStack.Screen name="Welcome" component={WelcomeScreen} />
            <RootStack.Screen name="Age" component={AgeScreen} />
            <RootStack.Screen name="SignUp" component={SignUpScreen} />
            <RootStack.Screen name="SignIn" component={SignInScreen} />
            <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
        <RootStack.Screen name="Help" component={HelpScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
