import { CompanyLinkRow } from '../../../core/companies/CompanyLinkRow';
import { ListGroup } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';

/** Links a lead, a contact or a ticket to its company. */
export function CompanySection({ record }) {
  const { record: company } = useRecord('companies', record.companyId);

  if (!company) {
    return null;
  }
  return (
    <ListGroup>
      <CompanyLinkRow company={company} />
    </ListGroup>
  );
}
