import { apiRoutes } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiListQuery, createApiQuery } from '@shared/api/queries';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

export function useCheckInDay(date: string) {
    return useQuery({ ...createApiQuery(apiRoutes.getCheckInDay, { params: { date } }), enabled: useIsFocused() });
}

/** Each fetch is logged in the listed people's access history, so it runs only while the screen is focused. */
export function useDayCheckIns(date: string, isEnabled: boolean) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listDayCheckIns, { params: { date } }),
        enabled: useIsFocused() && isEnabled,
    });
}

export function useDayAbsences(date: string, isEnabled: boolean) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listDayAbsences, { params: { date } }),
        enabled: useIsFocused() && isEnabled,
    });
}
