import { type AxiosInstance, create } from "axios";

import type { components } from "@/api/schema";

export type CustomerRequestCreate = components["schemas"]["CustomerRequestCreate"];
export type CustomerRequest = components["schemas"]["CustomerRequest"];

/** The calls that the customer app's backend makes. */
export class CustomerApi {
  private readonly http: AxiosInstance;

  constructor(apiUrl: string, apiKey: string) {
    this.http = create({
      baseURL: `${apiUrl}/customer`,
      headers: { Authorization: `Api-Key ${apiKey}` },
      timeout: 10_000,
    });
  }

  async createRequest(request: CustomerRequestCreate): Promise<CustomerRequest> {
    return (await this.http.post<CustomerRequest>("/requests", request)).data;
  }

  async getRequest(requestId: string): Promise<CustomerRequest> {
    return (await this.http.get<CustomerRequest>(`/requests/${requestId}`)).data;
  }

  async cancelRequest(requestId: string): Promise<void> {
    await this.http.post(`/requests/${requestId}/cancel`);
  }
}
