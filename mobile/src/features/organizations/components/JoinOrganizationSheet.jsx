import { joinOrganizationSchema } from '@leadlark/domain/schemas/accountSchemas';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { SingleFieldForm } from '../../../forms/SingleFieldForm.jsx';
import { joinOrganization } from '../organizationThunks.js';

const FIELD_ERRORS_BY_CODE = {
  invalid_invite_code: {
    field: 'inviteCode',
    message: 'This code is wrong or has expired. Ask for a new one.',
  },
  already_member: { field: 'inviteCode', message: 'You are already in this organization.' },
  rejoin_not_allowed: {
    field: 'inviteCode',
    message: 'Your access to this organization was turned off. Ask its owner to reactivate you.',
  },
};

export function JoinOrganizationSheet({ visible, onClose }) {
  const dispatch = useDispatch();

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Join with code"
      subtitle="Your team's owner or manager has the 6-character code."
    >
      <SingleFieldForm
        schema={joinOrganizationSchema}
        fieldProps={{
          name: 'inviteCode',
          label: 'Invite code',
          autoCapitalize: 'characters',
          autoCorrect: false,
          autoFocus: true,
        }}
        fieldErrorsByCode={FIELD_ERRORS_BY_CODE}
        submitLabel="Join"
        onSubmit={values => dispatch(joinOrganization(values))}
      />
    </BottomSheet>
  );
}
