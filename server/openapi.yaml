openapi: 3.1.0
info:
  title: Kilovan API
  version: 1.0.0
  description: The API of the Kilovan driver app and of the customer app's backend.
paths:
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mail a link to set a new password. The response is the same for
        an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordReset'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Exchange a refresh token for a new pair. Retries work until its
        successor is used.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-in:
    post:
      operationId: signIn
      description: Exchange credentials for tokens. `GET /me` tells whether the user
        is a driver.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke this sign-in, end the shift and clear the push token. Refused
        during a job.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignOut'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /customer/requests:
    post:
      operationId: createCustomerRequest
      description: Request a charge. A repeat returns 200; the same `id` with another
        body is a 409.
      tags:
      - customer
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerRequestCreate'
        required: true
      security:
      - customerApiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /customer/requests/{id}:
    get:
      operationId: getCustomerRequest
      description: Return a request that this API key created.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customer
      security:
      - customerApiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /customer/requests/{id}/cancel:
    post:
      operationId: cancelCustomerRequest
      description: Cancel a request. Once charging has started the answer is 409 `invalid_transition`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customer
      security:
      - customerApiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /driver/location:
    put:
      operationId: reportLocation
      description: Report the newest location fix and, if known, the unit's state
        of charge.
      tags:
      - driver
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationReport'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /driver/push-token:
    put:
      operationId: setPushToken
      description: Store the phone's push token. Null clears it.
      tags:
      - driver
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushToken'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /driver/shift:
    put:
      operationId: setShift
      description: Start or end the shift. Starting requires a paired unit.
      tags:
      - driver
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftChange'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Driver'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /driver/unit:
    put:
      operationId: pairUnit
      description: Pair a registered unit, taking it over from a driver who is off
        shift and has no job.
      tags:
      - driver
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnitPairing'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Driver'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unpairUnit
      description: Unpair the unit and end the shift. Refused during a job.
      tags:
      - driver
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Driver'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /driver/unit/records:
    get:
      operationId: listUnitJobs
      description: List the finished jobs, of any driver, whose meter record the paired
        unit may hold.
      tags:
      - driver
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitJobs'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: uploadUnitRecord
      description: Store the paired unit's signed meter record of a finished job,
        and pay its driver.
      tags:
      - driver
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnitRecord'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      description: 'Report each component. Only a database failure gives 503: jobs
        go on without the rest.'
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /jobs:
    get:
      operationId: listJobs
      description: List the driver's completed, cancelled and failed jobs, newest
        first, 50 a page.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: The `next` value of the previous page.
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        description: The earliest `endedAt`, inclusive.
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        description: The latest `endedAt`, exclusive.
      tags:
      - jobs
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /jobs/{id}:
    get:
      operationId: getJob
      description: Return one of the driver's jobs with its events, telemetry and
        pay adjustments.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /jobs/{id}/status:
    post:
      operationId: changeJobStatus
      description: Move a job to en_route, arriving, on_site, completed or cancelled,
        once per `eventId`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatusChange'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /jobs/active:
    get:
      operationId: getActiveJob
      description: Return the job in progress with a new unit token. Both are null
        if there is none.
      tags:
      - jobs
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActiveJob'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /map/features:
    get:
      operationId: getMapFeatures
      description: |-
        Return streets, water and parks, clipped to `bbox`. A larger `bbox` has less detail.

        Errors: 400 `invalid_coordinates`, 503 `no_road_data`.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
        description: WEST,SOUTH,EAST,NORTH
        required: true
      tags:
      - map
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapFeatures'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getDriver
      description: Return the signed-in driver, or 403 `not_registered` if there is
        no active one.
      tags:
      - me
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Driver'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /metrics:
    get:
      operationId: getMetrics
      description: Return the driver's totals for a calendar day, or for a week that
        starts on Monday.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day of the period. The default is today.
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          type: string
          minLength: 1
        required: true
      - in: query
        name: timeZone
        schema:
          type: string
          minLength: 1
        description: An IANA name. The default is the time zone of the driver's zone.
      tags:
      - metrics
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Metrics'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /offers/{offer_id}/accept:
    post:
      operationId: acceptOffer
      description: 'Accept atomically. 409: job_taken, job_cancelled, offer_expired
        or job_in_progress.'
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcceptedOffer'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /offers/{offer_id}/decline:
    post:
      operationId: declineOffer
      description: Decline the offer. An offer that is already declined or expired
        also gives 204.
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - driverAccessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /offers/live:
    get:
      operationId: getLiveOffer
      description: Return the offer that the driver can accept now, if any.
      tags:
      - offers
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveOffer'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /route:
    get:
      operationId: getRoute
      description: |-
        Return the fastest route, with manoeuvres.

        Errors: 400 `invalid_coordinates`, 422 `no_road_nearby`, 422 `no_route`, 503 `no_road_data`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          minLength: 1
        description: LAT,LNG
        required: true
      - in: query
        name: heading
        schema:
          type: number
          format: double
          maximum: 360
          minimum: 0
        description: The direction of travel at `from`, in degrees clockwise from
          north.
      - in: query
        name: to
        schema:
          type: string
          minLength: 1
        description: LAT,LNG
        required: true
      tags:
      - route
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /sessions:
    post:
      operationId: startSession
      description: Store the start of a charge and move its job to `charging`, unless
        the job has ended.
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionStart'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /sessions/{id}/end:
    post:
      operationId: endSession
      description: Store the meter record, calculate the pay and move the job to `charged`
        or `failed`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionEnd'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /sessions/{id}/telemetry:
    post:
      operationId: uploadTelemetry
      description: Store up to 1,440 one-minute summaries. A repeated `t` is ignored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TelemetryUpload'
        required: true
      security:
      - driverAccessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AcceptedOffer:
      type: object
      properties:
        job:
          $ref: '#/components/schemas/Job'
        unitToken:
          type: string
      required:
      - job
      - unitToken
    ActiveJob:
      type: object
      properties:
        job:
          oneOf:
          - $ref: '#/components/schemas/Job'
          - type: 'null'
        unitToken:
          type:
          - string
          - 'null'
      required:
      - job
      - unitToken
    CancelReason:
      enum:
      - vehicle_not_found
      - access_denied
      - charge_port_locked
      - unsafe_location
      - unit_fault
      - driver_unavailable
      - customer_cancelled
      - dispatcher_cancelled
      type: string
    ChargeSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
        startedAt:
          type: string
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        meterStartWh:
          type: integer
        meterStopWh:
          type:
          - integer
          - 'null'
        startSoc:
          type:
          - integer
          - 'null'
        endSoc:
          type:
          - integer
          - 'null'
        energyKwh:
          type: string
          format: decimal
        peakKw:
          type: string
          format: decimal
        endReason:
          oneOf:
          - $ref: '#/components/schemas/EndReason'
          - $ref: '#/components/schemas/Null'
        isSigned:
          type: boolean
      required:
      - endReason
      - endSoc
      - endedAt
      - energyKwh
      - id
      - isSigned
      - meterStartWh
      - meterStopWh
      - peakKw
      - startSoc
      - startedAt
      - unitId
    ComponentStatus:
      enum:
      - ok
      - unavailable
      type: string
    Credentials:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 256
      required:
      - email
      - password
    CustomerRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerRef:
          type: string
        requestedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/JobStatus'
        cancelReason:
          oneOf:
          - $ref: '#/components/schemas/CancelReason'
          - $ref: '#/components/schemas/Null'
        etaSeconds:
          type:
          - integer
          - 'null'
          description: Null unless a driver is on the way.
        energyKwh:
          type: string
          format: decimal
        events:
          type: array
          items:
            $ref: '#/components/schemas/StatusEvent'
      required:
      - cancelReason
      - customerRef
      - energyKwh
      - etaSeconds
      - events
      - id
      - requestedAt
      - status
    CustomerRequestCreate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The request's id and idempotency key, chosen by the caller.
        customerRef:
          type: string
          title: Customer reference
          maxLength: 128
        vehicleMake:
          type: string
          maxLength: 60
        vehicleModel:
          type: string
          maxLength: 60
        vehicleColor:
          type: string
          title: Vehicle colour
          maxLength: 40
        plateSuffix:
          type: string
          description: The plate's last 3 characters.
          maxLength: 3
        vehicleCapacityKwh:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          title: Battery capacity (kWh)
        vehicleSoc:
          type:
          - integer
          - 'null'
          maximum: 100
          minimum: 0
          title: Battery level (%)
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        parkingNote:
          type:
          - string
          - 'null'
          maxLength: 500
        targetKwh:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          title: Target (kWh)
        targetSoc:
          type:
          - integer
          - 'null'
          maximum: 100
          minimum: 1
          title: Target (%)
      required:
      - customerRef
      - id
      - lat
      - lng
      - plateSuffix
      - vehicleColor
      - vehicleMake
      - vehicleModel
    Driver:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          title: Name
          maxLength: 100
        email:
          type: string
          format: email
        status:
          $ref: '#/components/schemas/DriverStatus'
        ratePerKwh:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,4})?$
          title: Rate per kWh
        vanPlate:
          type: string
          maxLength: 16
        onShift:
          type: boolean
        zone:
          $ref: '#/components/schemas/Zone'
        unit:
          oneOf:
          - $ref: '#/components/schemas/Unit'
          - type: 'null'
      required:
      - displayName
      - email
      - id
      - onShift
      - ratePerKwh
      - status
      - unit
      - vanPlate
      - zone
    DriverStatus:
      enum:
      - active
      - suspended
      type: string
    DrivingSide:
      enum:
      - left
      - right
      type: string
    EndReason:
      enum:
      - target
      - full
      - manual
      - fault
      - link_lost
      type: string
    Health:
      type: object
      properties:
        isHealthy:
          type: boolean
          description: True when every component is `ok`.
        database:
          $ref: '#/components/schemas/ComponentStatus'
        dispatchWorker:
          $ref: '#/components/schemas/ComponentStatus'
        roadData:
          $ref: '#/components/schemas/ComponentStatus'
      required:
      - database
      - dispatchWorker
      - isHealthy
      - roadData
    Job:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/JobStatus'
        vehicleMake:
          type: string
        vehicleModel:
          type: string
        vehicleColor:
          type: string
        plateSuffix:
          type: string
        vehicleCapacityKwh:
          type:
          - string
          - 'null'
          format: decimal
        vehicleSoc:
          type:
          - integer
          - 'null'
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        parkingNote:
          type: string
          description: Empty if there is none.
        targetKwh:
          type:
          - string
          - 'null'
          format: decimal
        targetSoc:
          type:
          - integer
          - 'null'
        ratePerKwh:
          type: string
          format: decimal
        currency:
          type: string
        offeredAt:
          type:
          - string
          - 'null'
          format: date-time
        acceptedAt:
          type:
          - string
          - 'null'
          format: date-time
        arrivedAt:
          type:
          - string
          - 'null'
          format: date-time
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Set in every final status; decides the job's day.
        cancelReason:
          oneOf:
          - $ref: '#/components/schemas/CancelReason'
          - $ref: '#/components/schemas/Null'
        energyKwh:
          type: string
          format: decimal
        earnings:
          type: string
          format: decimal
        isFlagged:
          type: boolean
        session:
          oneOf:
          - $ref: '#/components/schemas/ChargeSession'
          - type: 'null'
      required:
      - acceptedAt
      - arrivedAt
      - cancelReason
      - completedAt
      - currency
      - earnings
      - endedAt
      - energyKwh
      - id
      - isFlagged
      - lat
      - lng
      - offeredAt
      - parkingNote
      - plateSuffix
      - ratePerKwh
      - session
      - status
      - targetKwh
      - targetSoc
      - vehicleCapacityKwh
      - vehicleColor
      - vehicleMake
      - vehicleModel
      - vehicleSoc
    JobAdjustment:
      type: object
      properties:
        at:
          type: string
          format: date-time
        reason:
          type: string
        previousEarnings:
          type: string
          format: decimal
        earnings:
          type: string
          format: decimal
      required:
      - at
      - earnings
      - previousEarnings
      - reason
    JobDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/JobStatus'
        vehicleMake:
          type: string
        vehicleModel:
          type: string
        vehicleColor:
          type: string
        plateSuffix:
          type: string
        vehicleCapacityKwh:
          type:
          - string
          - 'null'
          format: decimal
        vehicleSoc:
          type:
          - integer
          - 'null'
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        parkingNote:
          type: string
          description: Empty if there is none.
        targetKwh:
          type:
          - string
          - 'null'
          format: decimal
        targetSoc:
          type:
          - integer
          - 'null'
        ratePerKwh:
          type: string
          format: decimal
        currency:
          type: string
        offeredAt:
          type:
          - string
          - 'null'
          format: date-time
        acceptedAt:
          type:
          - string
          - 'null'
          format: date-time
        arrivedAt:
          type:
          - string
          - 'null'
          format: date-time
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Set in every final status; decides the job's day.
        cancelReason:
          oneOf:
          - $ref: '#/components/schemas/CancelReason'
          - $ref: '#/components/schemas/Null'
        energyKwh:
          type: string
          format: decimal
        earnings:
          type: string
          format: decimal
        isFlagged:
          type: boolean
        session:
          oneOf:
          - $ref: '#/components/schemas/ChargeSession'
          - type: 'null'
        events:
          type: array
          items:
            $ref: '#/components/schemas/StatusEvent'
        telemetry:
          type: array
          items:
            $ref: '#/components/schemas/TelemetrySummary'
        adjustments:
          type: array
          items:
            $ref: '#/components/schemas/JobAdjustment'
      required:
      - acceptedAt
      - adjustments
      - arrivedAt
      - cancelReason
      - completedAt
      - currency
      - earnings
      - endedAt
      - energyKwh
      - events
      - id
      - isFlagged
      - lat
      - lng
      - offeredAt
      - parkingNote
      - plateSuffix
      - ratePerKwh
      - session
      - status
      - targetKwh
      - targetSoc
      - telemetry
      - vehicleCapacityKwh
      - vehicleColor
      - vehicleMake
      - vehicleModel
      - vehicleSoc
    JobPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Job'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    JobStatus:
      enum:
      - requested
      - offered
      - accepted
      - en_route
      - arriving
      - on_site
      - charging
      - charged
      - completed
      - cancelled
      - failed
      type: string
    LiveOffer:
      type: object
      properties:
        offer:
          oneOf:
          - $ref: '#/components/schemas/Offer'
          - type: 'null'
      required:
      - offer
    LocationReport:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type:
          - number
          - 'null'
          format: double
          minimum: 0
        ageMs:
          type: number
          format: double
          maximum: 31536000000
          minimum: 0
          description: Time since the fix was measured.
        unitSoc:
          type:
          - integer
          - 'null'
          maximum: 100
          minimum: 0
      required:
      - accuracyM
      - ageMs
      - lat
      - lng
    Maneuver:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ManeuverType'
        instruction:
          type: string
        spokenInstruction:
          type: string
          description: For speech synthesis; has no distance.
        streetName:
          type: string
        distanceM:
          type: number
          format: double
          description: From this manoeuvre to the next.
        durationS:
          type: number
          format: double
        beginIndex:
          type: integer
          description: The polyline point of the manoeuvre.
        endIndex:
          type: integer
        roundaboutExit:
          type:
          - integer
          - 'null'
      required:
      - beginIndex
      - distanceM
      - durationS
      - endIndex
      - instruction
      - roundaboutExit
      - spokenInstruction
      - streetName
      - type
    ManeuverType:
      enum:
      - depart
      - straight
      - slight_left
      - left
      - sharp_left
      - slight_right
      - right
      - sharp_right
      - u_turn_left
      - u_turn_right
      - keep_left
      - keep_right
      - merge
      - roundabout
      - roundabout_exit
      - ferry
      - arrive
      type: string
    MapArea:
      type: object
      properties:
        rings:
          type: array
          items:
            type: string
            description: An encoded polyline of precision 6.
          description: The outer ring, then the holes.
      required:
      - rings
    MapFeatures:
      type: object
      properties:
        streets:
          type: array
          items:
            $ref: '#/components/schemas/MapStreet'
        water:
          type: array
          items:
            $ref: '#/components/schemas/MapArea'
        parks:
          type: array
          items:
            $ref: '#/components/schemas/MapArea'
      required:
      - parks
      - streets
      - water
    MapStreet:
      type: object
      properties:
        name:
          type: string
        kind:
          $ref: '#/components/schemas/MapStreetKind'
        polyline:
          type: string
          description: An encoded polyline of precision 6.
      required:
      - kind
      - name
      - polyline
    MapStreetKind:
      enum:
      - major
      - minor
      type: string
    Metrics:
      type: object
      properties:
        period:
          $ref: '#/components/schemas/MetricsPeriod'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        currency:
          type: string
        jobCount:
          type: integer
          description: Completed jobs only.
        energyKwh:
          type: string
          format: decimal
        earnings:
          type: string
          format: decimal
        averageResponseSeconds:
          type:
          - number
          - 'null'
          format: double
        acceptanceRate:
          type:
          - number
          - 'null'
          format: double
          description: From 0 to 1.
        days:
          type: array
          items:
            $ref: '#/components/schemas/MetricsDay'
      required:
      - acceptanceRate
      - averageResponseSeconds
      - currency
      - days
      - earnings
      - endDate
      - energyKwh
      - jobCount
      - period
      - startDate
    MetricsDay:
      type: object
      properties:
        date:
          type: string
          format: date
        jobCount:
          type: integer
        energyKwh:
          type: string
          format: decimal
        earnings:
          type: string
          format: decimal
      required:
      - date
      - earnings
      - energyKwh
      - jobCount
    MetricsPeriod:
      enum:
      - day
      - week
      type: string
    'Null':
      type: 'null'
    Offer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        expiresInMs:
          type: integer
          description: Relative, so that the phone's clock does not matter.
        vehicleMake:
          type: string
        vehicleModel:
          type: string
        vehicleColor:
          type: string
        plateSuffix:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        targetKwh:
          type:
          - string
          - 'null'
          format: decimal
        targetSoc:
          type:
          - integer
          - 'null'
        distanceM:
          type: integer
          description: Straight line.
        driveSeconds:
          type: integer
        estimatedKwh:
          type: string
          format: decimal
          description: What the vehicle needs.
        estimatedPayout:
          type: string
          format: decimal
          description: For deliverableKwh if it is set, else for estimatedKwh.
        isPayoutApproximate:
          type: boolean
        deliverableKwh:
          type:
          - string
          - 'null'
          format: decimal
          description: Set only if the unit holds less than estimatedKwh.
        ratePerKwh:
          type: string
          format: decimal
        currency:
          type: string
      required:
      - currency
      - deliverableKwh
      - distanceM
      - driveSeconds
      - estimatedKwh
      - estimatedPayout
      - expiresInMs
      - id
      - isPayoutApproximate
      - jobId
      - lat
      - lng
      - plateSuffix
      - ratePerKwh
      - targetKwh
      - targetSoc
      - vehicleColor
      - vehicleMake
      - vehicleModel
    PasswordReset:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    Polygon:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/PolygonType'
        coordinates:
          type: array
          items:
            type: array
            items:
              type: array
              items:
                type: number
                format: double
          description: 'Rings of [longitude, latitude] positions: the boundary, then
            any holes.'
      required:
      - coordinates
      - type
    PolygonType:
      enum:
      - Polygon
      type: string
    PushToken:
      type: object
      properties:
        pushToken:
          type:
          - string
          - 'null'
          maxLength: 4096
      required:
      - pushToken
    RefreshToken:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2048
      required:
      - refreshToken
    Route:
      type: object
      properties:
        distanceM:
          type: number
          format: double
        durationS:
          type: number
          format: double
        polyline:
          type: string
          description: An encoded polyline of precision 6.
        maneuvers:
          type: array
          items:
            $ref: '#/components/schemas/Maneuver'
        drivingSide:
          $ref: '#/components/schemas/DrivingSide'
      required:
      - distanceM
      - drivingSide
      - durationS
      - maneuvers
      - polyline
    SessionEnd:
      type: object
      properties:
        endedAt:
          type: string
          format: date-time
        ageMs:
          type:
          - number
          - 'null'
          format: double
          description: Time that the write spent in the outbox.
        endReason:
          $ref: '#/components/schemas/EndReason'
        meterStopWh:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        peakKw:
          type: string
          format: decimal
        endSoc:
          type:
          - integer
          - 'null'
          description: A value outside 0 to 100 means unknown.
        meterSignature:
          type:
          - string
          - 'null'
          maxLength: 256
      required:
      - endReason
      - endedAt
      - meterStopWh
      - peakKw
    SessionStart:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The idempotency key.
        jobId:
          type: string
          format: uuid
        unitId:
          type: string
          maxLength: 64
        startedAt:
          type: string
          format: date-time
        ageMs:
          type:
          - number
          - 'null'
          format: double
          description: Time that the write spent in the outbox.
        meterStartWh:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        startSoc:
          type:
          - integer
          - 'null'
          description: A value outside 0 to 100 means unknown.
      required:
      - id
      - jobId
      - meterStartWh
      - startedAt
      - unitId
    ShiftChange:
      type: object
      properties:
        onShift:
          type: boolean
      required:
      - onShift
    SignOut:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2048
        hasUnsentWrites:
          type: boolean
          description: The phone keeps writes for the next sign-in, so an active job
            has ended there.
      required:
      - refreshToken
    StatusChange:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
          description: The idempotency key.
        status:
          $ref: '#/components/schemas/JobStatus'
        at:
          type: string
          format: date-time
        ageMs:
          type:
          - number
          - 'null'
          format: double
          description: Time that the write spent in the outbox.
        lat:
          type:
          - number
          - 'null'
          format: double
          maximum: 90
          minimum: -90
        lng:
          type:
          - number
          - 'null'
          format: double
          maximum: 180
          minimum: -180
        cancelReason:
          oneOf:
          - $ref: '#/components/schemas/CancelReason'
          - $ref: '#/components/schemas/Null'
      required:
      - at
      - eventId
      - status
    StatusEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/JobStatus'
        at:
          type: string
          format: date-time
          description: By the sender's clock.
        receivedAt:
          type: string
          format: date-time
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
      required:
      - at
      - id
      - lat
      - lng
      - receivedAt
      - status
    TelemetryReport:
      type: object
      properties:
        t:
          type: string
          format: date-time
          description: The idempotency key within the session.
        kw:
          type: string
          format: decimal
        kwh:
          type: string
          format: decimal
          description: Cumulative from the start of the session.
        soc:
          type:
          - integer
          - 'null'
          description: A value outside 0 to 100 means unknown.
      required:
      - kw
      - kwh
      - t
    TelemetrySummary:
      type: object
      properties:
        t:
          type: string
          format: date-time
        kw:
          type: string
          format: decimal
        kwh:
          type: string
          format: decimal
        soc:
          type:
          - integer
          - 'null'
      required:
      - kw
      - kwh
      - soc
      - t
    TelemetryUpload:
      type: object
      properties:
        summaries:
          type: array
          items:
            $ref: '#/components/schemas/TelemetryReport'
      required:
      - summaries
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    Unit:
      type: object
      properties:
        id:
          type: string
        capacityKwh:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
        lastSoc:
          type:
          - integer
          - 'null'
      required:
      - capacityKwh
      - id
      - lastSoc
    UnitJobs:
      type: object
      properties:
        jobIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - jobIds
    UnitPairing:
      type: object
      properties:
        unitId:
          type: string
          description: The unit's serial number.
          maxLength: 64
      required:
      - unitId
    UnitRecord:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        ageMs:
          type: integer
          maximum: 31536000000
          minimum: 0
          format: int64
          description: Time since the start of the session.
        elapsedMs:
          type: integer
          maximum: 31536000000
          minimum: 0
          format: int64
          description: The duration of the session.
        meterStartWh:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        meterStopWh:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        startSoc:
          type:
          - integer
          - 'null'
          description: A value outside 0 to 100 means unknown.
        endSoc:
          type:
          - integer
          - 'null'
          description: A value outside 0 to 100 means unknown.
        peakKw:
          type: string
          format: decimal
        endReason:
          $ref: '#/components/schemas/EndReason'
        meterSignature:
          type: string
          maxLength: 256
      required:
      - ageMs
      - elapsedMs
      - endReason
      - jobId
      - meterSignature
      - meterStartWh
      - meterStopWh
      - peakKw
      - sessionId
    Zone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        polygon:
          $ref: '#/components/schemas/Polygon'
        currency:
          type: string
        timeZone:
          type: string
        dispatchPhone:
          type: string
          description: Empty if the zone has none.
      required:
      - currency
      - dispatchPhone
      - id
      - name
      - polygon
      - timeZone
    OfferCloseReason:
      type: string
      enum:
      - expired
      - taken
      - cancelled
      - declined
      - accepted
    RealtimeAuthentication:
      type: object
      description: The client's first message on the /realtime WebSocket.
      properties:
        type:
          type: string
          const: authenticate
        accessToken:
          type: string
      required:
      - accessToken
      - type
    RealtimeMessage:
      description: A message from the server on the /realtime WebSocket.
      oneOf:
      - type: object
        description: Every later change will be sent. Fetch the current state.
        properties:
          type:
            type: string
            const: ready
        required:
        - type
      - type: object
        description: Sent every 10 seconds.
        properties:
          type:
            type: string
            const: heartbeat
        required:
        - type
      - type: object
        description: Changes may have been missed. Fetch the current state.
        properties:
          type:
            type: string
            const: resync
        required:
        - type
      - type: object
        description: The response of GET /me has changed.
        properties:
          type:
            type: string
            const: driver_changed
        required:
        - type
      - type: object
        description: The driver has a live offer.
        properties:
          type:
            type: string
            const: offer_created
          offer:
            $ref: '#/components/schemas/Offer'
        required:
        - type
        - offer
      - type: object
        description: The offer is no longer pending.
        properties:
          type:
            type: string
            const: offer_closed
          offerId:
            type: string
            format: uuid
          reason:
            $ref: '#/components/schemas/OfferCloseReason'
        required:
        - type
        - offerId
        - reason
      - type: object
        description: The status of one of the driver's jobs changed, or the pay of
          a finished one.
        properties:
          type:
            type: string
            const: job_changed
          jobId:
            type: string
            format: uuid
          status:
            $ref: '#/components/schemas/JobStatus'
        required:
        - type
        - jobId
        - status
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the cause.
        detail:
          type: string
        fields:
          type: object
          description: Messages by field name.
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
  securitySchemes:
    customerApiKey:
      type: apiKey
      in: header
      name: Authorization
      description: '`Api-Key KEY`'
    driverAccessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request failed; `code` names the cause.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
