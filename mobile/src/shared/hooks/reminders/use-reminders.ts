import { apiRoutes, type ReminderAudience } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiQuery, invalidateRoutes } from '@shared/api/queries';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

const PENDING_POLL_INTERVAL_MS = 5000;

// Each mutation refetches after an error too, because a request whose response was lost has taken effect.

/** Polls while an e-mail is pending. The previous counts are placeholder data while a new `audience` loads. */
export function useReminderReach(audience: ReminderAudience) {
    return useQuery({
        ...createApiQuery(apiRoutes.getReminderReach, { query: audience }),
        enabled: useIsFocused(),
        placeholderData: keepPreviousData,
        refetchInterval: ({ state }) => (state.data?.excludedCounts.pending ? PENDING_POLL_INTERVAL_MS : false),
        staleTime: 0,
    });
}

export function useSendReminders() {
    return useMutation({
        mutationFn: (body: ReminderAudience) => callApi(apiRoutes.sendReminders, { body }),
        onSettled: () =>
            invalidateRoutes(
                apiRoutes.getReminderReach,
                apiRoutes.listInvites,
                apiRoutes.listPeople,
                apiRoutes.countPeople,
                apiRoutes.getFunnel,
                apiRoutes.listFunnelEntries,
                apiRoutes.listAuditEvents
            ),
    });
}

/** Polls while the e-mail is pending. */
export function usePersonReminder(userId: string) {
    return useQuery({
        ...createApiQuery(apiRoutes.getPersonReminder, { params: { id: userId } }),
        enabled: useIsFocused(),
        refetchInterval: ({ state }) => (state.data?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : false),
        staleTime: 0,
    });
}

export function useRemindPerson(userId: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.remindPerson, { params: { id: userId } }),
        // The person has submitted or been removed since their page was loaded.
        onSuccess: ({ status }) =>
            status === 'not_due' && invalidateRoutes(apiRoutes.getPerson, apiRoutes.listPeople, apiRoutes.countPeople),
        onSettled: () => invalidateRoutes(apiRoutes.getPersonReminder, apiRoutes.listAuditEvents),
    });
}

export function useReminderSettings() {
    return useQuery({ ...createApiQuery(apiRoutes.getReminderSettings), staleTime: 0 });
}

export function useSetAutomaticReminders() {
    return useMutation({
        mutationFn: (isAutomatic: boolean) => callApi(apiRoutes.updateReminderSettings, { body: { isAutomatic } }),
        onSettled: () => invalidateRoutes(apiRoutes.getReminderSettings, apiRoutes.listAuditEvents),
    });
}
