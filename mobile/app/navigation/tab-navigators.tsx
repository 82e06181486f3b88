import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { AdminTabParamList, EmployeeTabParamList } from '@shared/config/navigation';
import { useHasScope } from '@shared/hooks/session';
import {
    useOpenSupportRequests,
    useRepliedSupportRequests,
} from '@shared/hooks/support-queue/use-open-support-requests';
import { useScopeUpdates } from '@shared/hooks/use-scope-updates';

import { DashboardScreen } from '../tabs/DashboardScreen';
import { HomeScreen } from '../tabs/HomeScreen';
import { InformationScreen } from '../tabs/InformationScreen';
import { ManageScreen } from '../tabs/ManageScreen';
import { MyWorkplaceScreen } from '../tabs/MyWorkplaceScreen';
import { PeopleScreen } from '../tabs/PeopleScreen';
import { SupportQueueScreen } from '../tabs/SupportQueueScreen';
import { TrainingScreen } from '../tabs/TrainingScreen';
import { TabBar } from './TabBar';

const EmployeeTab = createBottomTabNavigator<EmployeeTabParamList>();
const AdminTab = createBottomTabNavigator<AdminTabParamList>();

const NAVIGATOR_PROPS = {
    screenOptions: { headerShown: false },
    tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
};

export function EmployeeTabs() {
    return (
        <EmployeeTab.Navigator {...NAVIGATOR_PROPS}>
            <EmployeeTab.Screen name="Home" component={HomeScreen} />
            <EmployeeTab.Screen name="MyWorkplace" component={MyWorkplaceScreen} />
            <EmployeeTab.Screen name="Training" component={TrainingScreen} />
            <EmployeeTab.Screen name="Information" component={InformationScreen} />
        </EmployeeTab.Navigator>
    );
}

export function AdminTabs() {
    const openSupportCount = useOpenSupportRequests().data?.items.length ?? 0;
    const repliedSupportCount = useRepliedSupportRequests().data?.length ?? 0;
    const hasSupportQueue = useHasScope('wellbeing');
    useScopeUpdates();
    return (
        <AdminTab.Navigator {...NAVIGATOR_PROPS}>
            <AdminTab.Screen name="Dashboard" component={DashboardScreen} />
            {hasSupportQueue && (
                <AdminTab.Screen
                    name="SupportQueue"
                    component={SupportQueueScreen}
                    options={{ tabBarBadge: openSupportCount + repliedSupportCount }}
                />
            )}
            <AdminTab.Screen name="People" component={PeopleScreen} />
            <AdminTab.Screen name="Manage" component={ManageScreen} />
            <AdminTab.Screen name="MyHome" component={HomeScreen} />
        </AdminTab.Navigator>
    );
}
