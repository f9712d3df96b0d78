import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useUnlinkedResults } from '../../hooks/documents/useDocuments';
import { useLocalization } from '../../hooks/useLocalization';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/fields/SearchField';
import { Icon } from '../ui/Icon';
import { QueryBoundary } from '../ui/QueryBoundary';
import { RowGroup } from '../ui/RowGroup';
import { DocumentResultRow } from './DocumentResultRow';

/** Offers the latest results that have no document. A search reaches older ones. */
export function UnlinkedResultList({ onSelect }: { onSelect: (resultId: string) => void }): ReactElement {
  const labels = useLocalization().text.documents.results;
  const [query, setQuery] = useState('');
  const resultsQuery = useUnlinkedResults(query);
  return (
    <>
      <SearchField label={labels.search} value={query} onChangeText={setQuery} />
      <QueryBoundary query={resultsQuery} isCompact>
        {(results) =>
          results.length > 0 ? (
            <RowGroup>
              {results.map((result) => (
                <DocumentResultRow
                  key={result.id}
                  result={result}
                  trailing={<Icon icon={Link} color="primaryText" />}
                  onPress={() => onSelect(result.id)}
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState isCompact icon={FlaskConical} title={labels.noCandidates} />
          )
        }
      </QueryBoundary>
    </>
  );
}
