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
      description: Exchange a refresh token for a new pair. It can be retried until
        its successor is used.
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
              $ref: '#/components/schemas/RefreshToken'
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
components:
  schemas:
    Credentials:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
    Driver:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
    LocationReport:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
    PasswordReset:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    Polygon:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
      properties:
        refreshToken:
          type: string
          maxLength: 2048
      required:
      - refreshToken
    Route:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
    ShiftChange:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
      properties:
        onShift:
          type: boolean
      required:
      - onShift
    TokenPair:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
    UnitPairing:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
      properties:
        unitId:
          type: string
          description: The unit's serial number.
          maxLength: 64
      required:
      - unitId
    Zone:
      type: object
      description: |-
        Declares snake_case fields, attributes and `validate_<field>` hooks; the JSON is camelCase.

        A trailing underscore is dropped, so `from_` declares the key `from`.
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
