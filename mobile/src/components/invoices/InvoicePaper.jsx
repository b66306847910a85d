import { presentInvoice } from '@rentals/engine/invoices/present.js';

import { Card, Divider, FactRow, Notice, Row, Stack, Text } from '../index.js';

function Party({ label, party }) {
  return (
    <Stack gap={2}>
      {label && <Text variant="caption">{label}</Text>}
      <Text variant="strong">{party.name || '…'}</Text>
      {party.details ? <Text variant="caption">{party.details}</Text> : null}
    </Stack>
  );
}

function Line({ line, vatLabel }) {
  const { title, detail, quantity, unitPrice, rate, net } = line;
  return (
    <Stack>
      <Row gap={12} alignItems="flex-start">
        <Text style={{ flex: 1 }}>{title}</Text>
        <Text>{net}</Text>
      </Row>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      <Text variant="caption">{`${quantity} × ${unitPrice} · ${vatLabel} ${rate}`}</Text>
    </Stack>
  );
}

/** What the PDF says, in the invoice's own language, laid out for a phone. */
export function InvoicePaper({ invoice, trailing }) {
  const view = presentInvoice(invoice);
  const { words } = view;
  return (
    <Card>
      <Stack gap={2}>
        <Row gap={12} justifyContent="space-between">
          <Text variant="overline">{view.title}</Text>
          {trailing}
        </Row>
        <Text variant="heading">{view.number}</Text>
        <Text variant="caption">{view.issued}</Text>
      </Stack>
      {view.notices.length > 0 && <Notice tone="warm" message={view.notices.join('\n')} />}
      <Party party={view.seller} />
      <Party label={words.buyer} party={view.buyer} />
      <Party label={words.stay} party={view.stay} />
      <Divider />
      {view.lines.map((line, index) => (
        <Line key={index} line={line} vatLabel={words.vat} />
      ))}
      <Card variant="price" boxShadow="none" marginHorizontal={-4}>
        {view.subtotals.map((row) => (
          <FactRow key={row.label} {...row} />
        ))}
        <Divider />
        <FactRow strong {...view.total} />
        {view.settlement.map((row) => (
          <FactRow key={row.label} {...row} />
        ))}
      </Card>
      {view.footer ? <Text variant="caption">{view.footer}</Text> : null}
    </Card>
  );
}
