import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Earnings: undefined;
  Profile: undefined;
};

export type JobStackParamList = {
  Navigation: undefined;
  SessionControl: undefined;
  JobSummary: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PairUnit: undefined;
  Permissions: undefined;
  Sync: undefined;
  JobDetail: { jobId: string };
  Job: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
