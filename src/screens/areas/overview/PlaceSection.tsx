import {useState} from 'react';

import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListRow';
import {SectionLabel} from '../../../components/SectionLabel';
import type {PlaceItem} from './placeItems';
import {PlaceRow} from './PlaceRow';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

interface Props {
  title: string;
  items: PlaceItem[];
}

/** A titled card that starts with a few rows. Renders nothing without items. */
export function PlaceSection({title, items}: Props) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {items.slice(0, rowCount).map(item => (
          <PlaceRow key={item.key} item={item} />
        ))}
        {items.length > rowCount && (
          <Button
            label="Show more"
            accessibilityLabel={`Show more: ${title}`}
            variant="text"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListGroup>
    </>
  );
}
