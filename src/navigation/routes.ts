import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BackupRoutes } from './areas/backupScreens';
import type { CareRoutes } from './areas/careScreens';
import type { DocumentRoutes } from './areas/documentScreens';
import type { JournalRoutes } from './areas/journalScreens';
import type { MedicineRoutes } from './areas/medicineScreens';
import type { MoreRoutes } from './areas/moreScreens';
import type { ProfileRoutes } from './areas/profileScreens';
import type { ReportRoutes } from './areas/reportScreens';
import type { ResultRoutes } from './areas/resultScreens';
import type { TrendRoutes } from './areas/trendScreens';

export type HealthSection = 'profile' | 'medicines' | 'history' | 'results';
export type CareSection = 'appointments' | 'doctors' | 'documents';

export type TabRoutes = {
  Journal: undefined;
  Calendar: undefined;
  Health: { section?: HealthSection } | undefined;
  Care: { section?: CareSection } | undefined;
  More: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & BackupRoutes &
  CareRoutes &
  DocumentRoutes &
  JournalRoutes &
  MedicineRoutes &
  MoreRoutes &
  ProfileRoutes &
  ReportRoutes &
  ResultRoutes &
  TrendRoutes;

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackRouteProps<'Tabs'>
>;

export type ScreenMap<Names extends keyof StackRoutes> = {
  [Name in Names]: ComponentType<StackRouteProps<Name>>;
};
