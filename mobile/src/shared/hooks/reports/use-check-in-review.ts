import { apiRoutes } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiListQuery, createApiQuery } from '@shared/api/queries';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

export function useCheckInDay(date: string) {
    return useQuery({ ...createApiQuery(apiRoutes.getCheckInDay, { params: { date } }), enabled: useIsFocused() });
}

/** Each fetch enters the access history of the people on the page, so it runs only while the screen is on top. */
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
