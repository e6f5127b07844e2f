openapi: 3.1.0
info:
  title: Ebbwise API
  version: 1.0.0
  description: >
    Relays encrypted records between one person's devices, and holds paid
    invoices from companion apps until a device collects them.
security:
  - deviceToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The database answered.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /accounts:
    post:
      operationId: createAccount
      summary: Create the proof's account if it is missing, and enroll a device
      security: []
      requestBody: { $ref: '#/components/requestBodies/Enrollment' }
      responses:
        '201': { $ref: '#/components/responses/Enrolled' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    delete:
      operationId: eraseAccount
      summary: Erase the account. Its tokens get 410 from then on.
      responses:
        '204': { description: Erased. }
        default: { $ref: '#/components/responses/Error' }

  /devices:
    post:
      operationId: joinAccount
      summary: Enroll a device in an existing account. An unknown proof gets 401.
      security: []
      requestBody: { $ref: '#/components/requestBodies/Enrollment' }
      responses:
        '201': { $ref: '#/components/responses/Enrolled' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listDevices
      summary: List the account's devices, oldest first
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}:
    delete:
      operationId: revokeDevice
      summary: Revoke a device's token
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }

  /sync/push:
    post:
      operationId: pushRecords
      summary: Store records atomically
      description: >
        For each id the server keeps the version with the greatest
        (updatedAt, deleted, payload), so the order of arrival does not matter
        and a push is safe to repeat.
      parameters:
        - $ref: '#/components/parameters/Checkpoint'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordBatch' }
      responses:
        '200':
          description: The server holds these versions or later ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushReceipt' }
        default: { $ref: '#/components/responses/Error' }

  /sync/pull:
    get:
      operationId: pullRecords
      summary: Read records in arrival order
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Checkpoint'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordPage' }
        default: { $ref: '#/components/responses/Error' }

  /companion-keys:
    post:
      operationId: createCompanionKey
      summary: Create a key that can only deliver invoices
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanionKeyRequest' }
      responses:
        '201':
          description: The key. It cannot be read again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedCompanionKey' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listCompanionKeys
      summary: List the account's companion keys, oldest first
      responses:
        '200':
          description: The keys, without their secrets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompanionKeyList' }
        default: { $ref: '#/components/responses/Error' }

  /companion-keys/{id}:
    delete:
      operationId: revokeCompanionKey
      summary: Revoke a companion key
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }

  /invoices/paid:
    post:
      operationId: deliverInvoice
      summary: Deliver a paid invoice. The first delivery of an id counts.
      security:
        - companionKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaidInvoice' }
      responses:
        '204': { description: Stored until a device collects it. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listInvoices
      summary: Read uncollected invoices in arrival order
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoicePage' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteInvoices
      summary: Delete invoices up to and including a cursor
      parameters:
        - name: until
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Cursor' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    deviceToken: { type: http, scheme: bearer }
    companionKey: { type: http, scheme: bearer }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Since:
      name: since
      in: query
      description: The previous page's cursor. Omit it to start from the beginning.
      schema: { $ref: '#/components/schemas/Cursor' }
    Checkpoint:
      name: checkpoint
      in: query
      description: >
        The last checkpoint that this device received. One that the server has
        not issued gets 409, since the database must have been restored.
      schema: { $ref: '#/components/schemas/Checkpoint' }

  requestBodies:
    Enrollment:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Enrollment' }

  responses:
    Enrolled:
      description: The new device's token.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/DeviceToken' }
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    ErrorCode:
      type: string
      description: >
        400 invalid_request; 401 unauthorized, device_revoked; 404 not_found;
        409 server_restored, limit_reached; 410 account_erased;
        413 request_too_large, account_full; 429 rate_limited; 5xx unavailable.
      enum:
        - invalid_request
        - unauthorized
        - device_revoked
        - not_found
        - server_restored
        - limit_reached
        - account_erased
        - request_too_large
        - account_full
        - rate_limited
        - unavailable
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, const: ok }

    Cursor:
      type: string
      format: date-time
      description: A position in the server's arrival order. Echo it as text.
    Checkpoint:
      type: string
      pattern: '^\d{1,15}$'
      description: Counts the responses that acknowledged or gave records to a device.
    Ciphertext:
      type: string
      minLength: 4
      pattern: '^[A-Za-z0-9+/]+={0,2}$'
      description: An AES-256-GCM nonce, ciphertext and tag, in base64.
    Label:
      type: string
      maxLength: 512
      pattern: '^[A-Za-z0-9+/]+={0,2}$'
      description: A display name, encrypted like a record's payload.

    Enrollment:
      type: object
      required: [proof]
      properties:
        proof:
          type: string
          pattern: '^[A-Za-z0-9_-]{43}$'
          description: 32 bytes derived from the recovery key, in base64url.
        label: { $ref: '#/components/schemas/Label' }
    DeviceToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Device:
      type: object
      required: [id, label, createdAt, lastSeenAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        label: { type: [string, 'null'] }
        createdAt: { type: string, format: date-time }
        lastSeenAt:
          type: [string, 'null']
          format: date-time
          description: Accurate to a minute. Null if the token was never used.
        isCurrent: { type: boolean }
    DeviceList:
      type: object
      required: [devices]
      properties:
        devices:
          type: array
          items: { $ref: '#/components/schemas/Device' }

    EncryptedRecord:
      type: object
      required: [id, updatedAt, deleted, payload]
      properties:
        id: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        payload: { $ref: '#/components/schemas/Ciphertext' }
    RecordBatch:
      type: object
      required: [records]
      properties:
        records:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/EncryptedRecord' }
    PushReceipt:
      type: object
      required: [previousCursor, cursor, checkpoint]
      description: >
        A device that has pulled up to previousCursor can continue from cursor,
        and so skip its own records.
      properties:
        previousCursor: { $ref: '#/components/schemas/Cursor' }
        cursor: { $ref: '#/components/schemas/Cursor' }
        checkpoint: { $ref: '#/components/schemas/Checkpoint' }
    RecordPage:
      type: object
      required: [records, cursor, more, remainingCount, checkpoint, hasInvoices]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/EncryptedRecord' }
        cursor: { $ref: '#/components/schemas/Cursor' }
        more: { type: boolean }
        remainingCount: { type: integer, minimum: 0 }
        checkpoint: { $ref: '#/components/schemas/Checkpoint' }
        hasInvoices:
          type: boolean
          description: True if invoices are waiting. It spares each poll a second request.

    CompanionKeyRequest:
      type: object
      properties:
        label: { $ref: '#/components/schemas/Label' }
    IssuedCompanionKey:
      type: object
      required: [id, key]
      properties:
        id: { type: string, format: uuid }
        key: { type: string }
    CompanionKey:
      type: object
      required: [id, label, createdAt]
      properties:
        id: { type: string, format: uuid }
        label: { type: [string, 'null'] }
        createdAt: { type: string, format: date-time }
    CompanionKeyList:
      type: object
      required: [keys]
      properties:
        keys:
          type: array
          items: { $ref: '#/components/schemas/CompanionKey' }

    PaidInvoice:
      type: object
      required: [externalInvoiceId, amount, paidOn]
      properties:
        externalInvoiceId:
          type: string
          minLength: 1
          maxLength: 128
          pattern: '^[^\0]*$'
          examples: [inv_1042]
        amount:
          type: string
          pattern: '^(?=.*[1-9])\d{1,9}(\.\d{1,2})?$'
          description: A decimal above zero, in the ledger's currency.
          examples: ['1200.00']
        paidOn:
          type: string
          format: date
          pattern: '^(19|20)'
    InvoicePage:
      type: object
      required: [invoices, cursor, more]
      properties:
        invoices:
          type: array
          items: { $ref: '#/components/schemas/PaidInvoice' }
        cursor: { $ref: '#/components/schemas/Cursor' }
        more: { type: boolean }
