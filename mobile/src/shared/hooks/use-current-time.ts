import { subscribeToResume } from '@shared/lib/app-events';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** The current time, updated at the start of each minute and when the app resumes. */
export function useCurrentTime(): Date {
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const updateTime = () => setNow(new Date());
        const timer = setTimeout(updateTime, millisecondsInMinute - (now.getTime() % millisecondsInMinute));
        const unsubscribe = subscribeToResume(updateTime);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [now]);

    return now;
}
