import {deleteArea, type Area} from '../../../features/areas/areas';
import {useAppDispatch} from '../../../redux/hooks';
import {ConfirmSheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';

interface Props {
  area: Area;
  isVisible: boolean;
  onCancel(): void;
  onDeleted?(): void;
}

export function DeleteAreaSheet({area, isVisible, onCancel, onDeleted}: Props) {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const handleConfirm = () => {
    dispatch(deleteArea(area.id));
    showToast({message: `Deleted ${area.name}`});
    onDeleted?.();
  };

  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={`Delete ${area.name}?`}
      message="We'll stop watching it, and its openings will leave the feed on all your devices."
      confirmLabel="Delete area"
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
