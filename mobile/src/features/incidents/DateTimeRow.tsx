import { useDeviceServices } from '@shared/context/device-services';
import type { DateTimeInputProps } from '@shared/lib/device/types';
import { Row } from '@shared/ui';

export function DateTimeRow(props: DateTimeInputProps) {
    const { DateTimeInput } = useDeviceServices();
    return <Row title={props.label} trailing={<DateTimeInput {...props} />} />;
}
